import AppText from '../common/AppText.js';
import Card from '../common/cards/Card.js';
import ProgressBar from '../common/status/ProgressBar.js';

export default function SyncProgressCard({ label, progress }) {
  return (
    <Card isPadded>
      <AppText aria-hidden variant="small" weight="semiBold">
        {label}
      </AppText>
      <ProgressBar label={label} progress={progress} />
    </Card>
  );
}
