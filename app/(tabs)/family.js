import FamilyOverview from '../../src/components/family/FamilyOverview.js';
import { useSelectedChild } from '../../src/hooks/children/useChildren.js';

export default function FamilyRoute() {
  const child = useSelectedChild();
  return child ? <FamilyOverview child={child} /> : null;
}
