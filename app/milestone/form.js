import { useLocalSearchParams } from 'expo-router';
import ManagedChildScreen from '../../src/components/children/ManagedChildScreen.js';
import QueryScreen from '../../src/components/common/screens/QueryScreen.js';
import MilestoneForm from '../../src/components/milestones/MilestoneForm.js';
import { useCustomMilestone } from '../../src/hooks/useMilestones.js';

export default function MilestoneFormRoute() {
  const { milestoneId } = useLocalSearchParams();
  const milestoneQuery = useCustomMilestone(milestoneId);

  return (
    <QueryScreen query={milestoneQuery}>
      {(milestone) => (
        <ManagedChildScreen childId={milestone?.childId}>
          {(child) => <MilestoneForm child={child} milestone={milestone} />}
        </ManagedChildScreen>
      )}
    </QueryScreen>
  );
}
