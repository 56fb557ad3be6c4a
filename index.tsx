import { registerRootComponent } from 'expo';

import { createDeviceServices } from '@/providers/services/createDeviceServices';
import { holdSplashScreen } from '@/providers/services/splashScreen';
import { Root } from '@/Root';

const services = createDeviceServices();

holdSplashScreen();
registerRootComponent(() => <Root services={services} />);
