export const DEADLOCK = '40P01';
const ATTEMPTS = 3;

/**
 * Runs `work` with a context whose `db` is one transaction, or joins the one that `ctx` is already in.
 * The embedded database has a single connection, so logic must only ever query through its `ctx.db`.
 */
export async function inTransaction(ctx, work) {
  if (ctx.effects) return work(ctx);
  for (let attempt = 1; ; attempt++) {
    const effects = [];
    try {
      const result = await ctx.db
        .transaction()
        .execute((db) => work({ ...ctx, db, effects, locked: new Set() }));
      if (effects.length) runEffects(ctx, effects);
      return result;
    } catch (error) {
      if (error.code !== DEADLOCK || attempt === ATTEMPTS) throw error;
    }
  }
}

function runEffects(ctx, effects) {
  ctx.background.run(async () => {
    for (const effect of effects) await ctx.background.run(() => effect(ctx));
  });
}

/** Runs `effect(ctx)` once the transaction has committed, in order, without holding up the reply. */
export function afterCommit(ctx, effect) {
  if (ctx.effects) ctx.effects.push(effect);
  else runEffects(ctx, [effect]);
}
