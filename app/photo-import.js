import ChildScreen from '../src/components/children/ChildScreen.js';
import PhotoImport from '../src/components/photoImport/PhotoImport.js';

export default function PhotoImportRoute() {
  return <ChildScreen>{(child) => <PhotoImport key={child.id} child={child} />}</ChildScreen>;
}
