import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Root } from './src/components/screens/Root';
import { ThemeProvider } from './src/components/ui/theme';
import { openServices } from './src/core/device/openServices';
import { openStore } from './src/core/store/store';

const open = () => openServices().then(openStore);

export default function App() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider>
            <Root open={open} />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
