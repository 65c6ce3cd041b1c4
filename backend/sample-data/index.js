import { inTransaction } from '../database/transaction.js';
import { addMedia } from '../resources/media/media.js';
import { addChats } from './chats.js';
import { CITIES } from './cities.js';
import { createDice } from './dice.js';
import { addOpenJobs, addPastHires, addThingsToDo } from './hiring.js';
import { addIdChecks } from './id-checks.js';
import { FIRST_COOK_AT, samplePhone, signUpCity } from './people.js';
import { drawDishes } from './pictures.js';
import { createStage } from './stage.js';

const [HOME] = CITIES;
const MODERATOR_PHONE = samplePhone(9, 0);

/** The accounts that the Welcome screen offers. All are in the first city, which has the most going on. */
export const SAMPLE_ACCOUNTS = [
  { role: 'hirer', name: HOME.hirers[0], phone: samplePhone(0, 0) },
  { role: 'hirer', name: HOME.business, phone: samplePhone(0, HOME.hirers.length - 1) },
  ...['daily', 'party', 'cafe', 'caterer'].map((kind) => {
    const at = HOME.kinds.indexOf(kind);
    return { role: 'pro', name: HOME.cooks[at], phone: samplePhone(0, FIRST_COOK_AT + at) };
  }),
  { role: 'moderator', name: 'Sample moderator', phone: MODERATOR_PHONE },
];

async function addGalleries({ dice }, { cooks }) {
  const dishes = await drawDishes();
  for (const cook of cooks.filter((_, at) => at % 2 === 0)) {
    for (const dish of dice.some(dishes, 3)) await cook.run(addMedia, 'gallery', dish);
  }
}

/** Fills an empty database, with dates that lead up to today. It adds all of the sample or none. */
export const addSampleData = (ctx) =>
  inTransaction(ctx, async (tx) => {
    const tools = { stage: createStage(tx), dice: createDice(20_240_611) };
    const towns = [];
    tools.stage.goBack(200);
    for (const [cityAt, city] of CITIES.entries()) towns.push(await signUpCity(tools, city, cityAt));
    const moderator = await tools.stage.newPerson(MODERATOR_PHONE);
    await addIdChecks(
      tools,
      towns.flatMap(({ cooks }) => cooks),
      moderator,
    );
    for (const town of towns) {
      await addPastHires(tools, town);
      // Old updates have been seen, and only those of the last few days wait under the bell.
      for (const person of [...town.households, town.business, ...town.cooks]) {
        await person.call('POST /notifications/read');
      }
      await addOpenJobs(tools, town);
    }
    await addGalleries(tools, towns[0]);
    await addThingsToDo(tools, towns[0]);
    await addChats(tools, towns[0]);
  });
