import { registerRootComponent } from 'expo';

import { createDeviceServices } from '@/providers/services/createDeviceServices';
import { preventSplashScreenAutoHide } from '@/providers/services/splashScreen';
import { Root } from '@/Root';

const services = createDeviceServices();

preventSplashScreenAutoHide();
registerRootComponent(() => <Root services={services} />);
