import { connect } from '../socket/test-socket.js';

/** A new hirer and cook with a thread between them, each with a `socket` open. */
export async function chatPair(world, make = world.patch()) {
  const [hirer, pro] = [await make.hirer(), await make.pro()];
  const { id } = await hirer.post('/conversations', { userId: pro.id });
  for (const person of [hirer, pro]) person.socket = await connect(world.url, person.token);
  return { make, hirer, pro, id };
}
