import ChildScreen from '../src/components/children/ChildScreen.js';
import NewsScreen from '../src/components/news/NewsScreen.js';

export default function NewsRoute() {
  return <ChildScreen>{(child) => <NewsScreen key={child.id} child={child} />}</ChildScreen>;
}
