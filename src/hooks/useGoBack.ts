import { useNavigation, useRouter } from 'expo-router';

/** A screen opened by a link has no history, and goes to Quick Calc. */
export function useGoBack(): () => void {
  const router = useRouter();
  const navigation = useNavigation();

  return function goBack() {
    // A second tap during the closing animation would close the screen below too.
    if (!navigation.isFocused()) return;
    if (router.canGoBack()) router.back();
    else router.replace('/');
  };
}
