export default function AccessRemovedView() {
  return null;
}
