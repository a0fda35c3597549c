import { Image } from 'expo-image';
import { avatarImages, mascotImages, themeImages } from '@/theme/images';

function Artwork({ source, size }) {
  return (
    <Image source={source} aria-hidden contentFit="contain" style={{ width: size, height: size }} />
  );
}

/** @param {keyof mascotImages} [props.mood] */
export function Mascot({ mood = 'happy', size }) {
  return <Artwork source={mascotImages[mood]} size={size} />;
}

export function Avatar({ avatarId, size }) {
  return <Artwork source={avatarImages[avatarId]} size={size} />;
}

export function ThemePicture({ themeId, size }) {
  return <Artwork source={themeImages[themeId]} size={size} />;
}
