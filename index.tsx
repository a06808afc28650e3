import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { AppRoot } from '@/components/AppRoot';
import { createDeviceServices } from '@/services/createDeviceServices';

void SplashScreen.preventAutoHideAsync();

const services = createDeviceServices();

registerRootComponent(() => <AppRoot services={services} />);
