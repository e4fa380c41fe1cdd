import { FlatList } from 'react-native';

/** The native scroll views implement `maintainVisibleContentPosition`. */
export default function AnchoredList(props) {
  return <FlatList {...props} />;
}
