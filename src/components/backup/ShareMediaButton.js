export default function ShareMediaButton() {
  return null;
}
