// Single files only: a font package's index would bundle every weight.
export const FONT_FILES = {
  inter: {
    regular: require('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
    bold: require('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
  },
  montserrat: {
    regular: require('@expo-google-fonts/montserrat/400Regular/Montserrat_400Regular.ttf'),
    bold: require('@expo-google-fonts/montserrat/700Bold/Montserrat_700Bold.ttf'),
  },
  oswald: {
    regular: require('@expo-google-fonts/oswald/400Regular/Oswald_400Regular.ttf'),
    bold: require('@expo-google-fonts/oswald/700Bold/Oswald_700Bold.ttf'),
  },
  comfortaa: {
    regular: require('@expo-google-fonts/comfortaa/400Regular/Comfortaa_400Regular.ttf'),
    bold: require('@expo-google-fonts/comfortaa/700Bold/Comfortaa_700Bold.ttf'),
  },
  playfair: {
    regular: require('@expo-google-fonts/playfair-display/400Regular/PlayfairDisplay_400Regular.ttf'),
    bold: require('@expo-google-fonts/playfair-display/700Bold/PlayfairDisplay_700Bold.ttf'),
  },
  lora: {
    regular: require('@expo-google-fonts/lora/400Regular/Lora_400Regular.ttf'),
    bold: require('@expo-google-fonts/lora/700Bold/Lora_700Bold.ttf'),
  },
  abril: {
    regular: require('@expo-google-fonts/abril-fatface/400Regular/AbrilFatface_400Regular.ttf'),
  },
  pacifico: {
    regular: require('@expo-google-fonts/pacifico/400Regular/Pacifico_400Regular.ttf'),
  },
  'great-vibes': {
    regular: require('@expo-google-fonts/great-vibes/400Regular/GreatVibes_400Regular.ttf'),
  },
  caveat: {
    regular: require('@expo-google-fonts/caveat/400Regular/Caveat_400Regular.ttf'),
    bold: require('@expo-google-fonts/caveat/700Bold/Caveat_700Bold.ttf'),
  },
  'roboto-mono': {
    regular: require('@expo-google-fonts/roboto-mono/400Regular/RobotoMono_400Regular.ttf'),
    bold: require('@expo-google-fonts/roboto-mono/700Bold/RobotoMono_700Bold.ttf'),
  },
  arabic: {
    regular: require('@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf'),
    bold: require('@expo-google-fonts/noto-sans-arabic/700Bold/NotoSansArabic_700Bold.ttf'),
  },
  hebrew: {
    regular: require('@expo-google-fonts/noto-sans-hebrew/400Regular/NotoSansHebrew_400Regular.ttf'),
    bold: require('@expo-google-fonts/noto-sans-hebrew/700Bold/NotoSansHebrew_700Bold.ttf'),
  },
  devanagari: {
    regular: require('@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf'),
    bold: require('@expo-google-fonts/noto-sans-devanagari/700Bold/NotoSansDevanagari_700Bold.ttf'),
  },
};
