import { defineFormat } from './format';
import { ties } from './options';

export const stroke = defineFormat({
  name: 'Stroke play',
  summary: 'The lowest net total wins.',
  usualAllowancePct: 95,
  options: { ties },
  rules: (options) => ({ countback: options.ties === 'countback' }),
});
