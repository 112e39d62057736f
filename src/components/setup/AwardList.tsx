import { mdiChevronUp, mdiClose, mdiMedalOutline, mdiPencilOutline, mdiPlus } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { Card, Icon, IconButton, Notice, Row } from '@/components/common';
import { LIMITS } from '@/contract/limits';
import { usesHouseRules } from '@/golf/contest';
import { oneTo } from '@/golf/numbers';
import type { Award } from '@/golf/types';
import { awardText, OWN_AWARD, suggestedAwards } from '@/presenters/setup/awards';
import { problemAt } from '@/presenters/setup/plan';
import { newId } from '@/services/ids';
import { AwardFields } from './AwardFields';
import type { FormProps } from './form';

/** The round's awards, each of which unfolds to be changed, and then those that can be added in a tap. */
export function AwardList({ plan, onChange }: FormProps): ReactElement {
  const { draft, card, holes, problems, group } = plan;
  const { awards } = draft;
  const [openId, setOpenId] = useState(awards.find((_, nth) => problemAt(problems, `awards.${nth}`))?.id);
  const countsPoints = usesHouseRules(draft);
  const set = (next: Award[]) => onChange({ awards: next, awardPars: card?.par });

  function add(award: Omit<Award, 'id'>) {
    const id = newId();
    set([...awards, { ...award, id }]);
    setOpenId(award.name ? undefined : id);
  }

  return (
    <>
      {awards.map((award, nth) => (
        <Card flush key={award.id}>
          <Row
            icon={mdiMedalOutline}
            title={award.name.trim() || 'New award'}
            subtitle={awardText(award, holes, countsPoints)}
            danger={!!problemAt(problems, `awards.${nth}`) && openId !== award.id}
            onPress={() => setOpenId(openId === award.id ? undefined : award.id)}
            trailing={
              <Icon path={openId === award.id ? mdiChevronUp : mdiPencilOutline} size={20} color="faint" />
            }
            control={
              <IconButton
                icon={mdiClose}
                label={`Remove ${award.name || 'the award'}`}
                onPress={() => set(awards.filter((other) => other !== award))}
              />
            }
          />
          {openId === award.id && (
            <AwardFields
              {...{ award, countsPoints }}
              holes={oneTo(card?.holes ?? holes.length)}
              problemWith={(field) => problems[`awards.${nth}.${field}`]}
              onChange={(changes) =>
                set(awards.map((each) => (each === award ? { ...award, ...changes } : each)))
              }
            />
          )}
        </Card>
      ))}
      {awards.length < LIMITS.awards ? (
        <Card flush aria-label="Awards to add">
          {[...suggestedAwards(awards, group?.awards ?? [], card?.par ?? []), OWN_AWARD].map((award, nth) => (
            <Row
              key={`${award.name} ${nth}`}
              icon={mdiPlus}
              title={award.name || 'Your own award'}
              subtitle={award.name && awardText(award, holes, countsPoints)}
              aria-label={`Add ${award.name || 'your own award'}`}
              trailing={null}
              onPress={() => add(award)}
            />
          ))}
        </Card>
      ) : (
        <Notice message={`A round has at most ${LIMITS.awards} awards. Remove one to add another.`} />
      )}
    </>
  );
}
