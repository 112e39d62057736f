import { league } from '../../server/testing/fixtures';
import { Phone } from './Phone';

/** A confirmed round of Ana (the admin), Ben, Cal and Dee, which Ana's and Ben's phones have pulled. */
export async function twoPhones(server, roundOptions = {}) {
  const club = await league(server);
  const four = [club.ana, club.ben, club.cal, club.dee];
  const round = await club.createRound([four], roundOptions);
  return {
    ...club,
    four,
    round,
    anas: await Phone.signedIn(server, club.ana),
    bens: await Phone.signedIn(server, club.ben),
    entries: async () => (await club.ana.read(`${round.url}/entries`)).entries,
  };
}

export async function syncAll(...phones) {
  for (const phone of [...phones, ...phones]) await phone.sync();
}
