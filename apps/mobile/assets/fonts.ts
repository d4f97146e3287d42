import { Domine_400Regular } from '@expo-google-fonts/domine/400Regular';
import { Domine_600SemiBold } from '@expo-google-fonts/domine/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { JetBrainsMono_600SemiBold } from '@expo-google-fonts/jetbrains-mono/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

/** Imported by weight, since a package's index would bundle every weight it has. */
const fontFiles = {
  Domine_400Regular,
  Domine_600SemiBold,
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  JetBrainsMono_600SemiBold,
  ...Ionicons.font,
};

/** Whether text can be shown. If a font fails to load, the system's will do. */
export const useFontsSettled = (): boolean => useFonts(fontFiles).some(Boolean);
