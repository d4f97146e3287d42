import { View } from 'react-native';

/** A glyph is a character, which Testing Library would count as part of its button's name. */
export default function Ionicons({ name }: { name: string }) {
  return <View aria-hidden testID={`icon-${name}`} />;
}
