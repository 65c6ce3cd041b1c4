import { addMedia } from '../resources/media/media.js';
import { drawIdCard } from './pictures.js';

/** About half of the professionals get the badge, and one ID is left waiting for the moderator. */
export async function addIdChecks({ stage, dice }, cooks, moderator) {
  const card = await drawIdCard();

  async function submitId(cook) {
    const { id } = await cook.run(addMedia, 'id_doc', card);
    const submission = {
      idType: dice.pick(['pan', 'voter', 'driving']),
      last4: String(dice.between(1000, 9999)),
    };
    await cook.call('POST /me/verification', { ...submission, docMediaId: id });
  }

  stage.goBack(190);
  for (const cook of cooks.filter((_, at) => at % 2 === 0)) {
    await submitId(cook);
    const { items } = await moderator.call('GET /moderation/verifications');
    await moderator.call('POST /moderation/verifications/:id/approve', { id: items[0].id });
  }

  stage.goBack(0.3);
  await submitId(cooks[1]);
}
