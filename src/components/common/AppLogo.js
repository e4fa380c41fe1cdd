import { Image } from 'expo-image';
import iconSource from '../../../assets/icon.png';

export default function AppLogo({ size }) {
  return (
    <Image
      aria-hidden
      alt=""
      source={iconSource}
      style={{ width: size, height: size, borderRadius: size / 4 }}
    />
  );
}
