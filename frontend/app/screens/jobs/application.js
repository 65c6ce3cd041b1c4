// An application as its professional sees it.
import { t } from '../../locales';
import { MoveButton, question } from './MoveButton';

/** Where the application stands, or how it ended, in plain words. */
export const outcomeOf = ({ status, endReason }) => t(`jobs.outcome.${endReason ?? status}`);

export function WithdrawButton({ application, ...button }) {
  return (
    <MoveButton
      kind="application"
      move="withdraw"
      item={application}
      label={t('jobs.withdraw.action')}
      ask={question('jobs.withdraw', {}, { danger: true })}
      done={t('jobs.withdraw.done')}
      {...button}
    />
  );
}
