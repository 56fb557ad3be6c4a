// Fast Refresh in a browser requires this to be the first import.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createDeviceServices } from '@/providers/services/createDeviceServices';
import { preventSplashScreenAutoHide } from '@/providers/services/splashScreen';
import { Root } from '@/Root';

import { createBrowserServices } from './browser/createBrowserServices';

const services = Platform.OS === 'web' ? createBrowserServices() : createDeviceServices();

preventSplashScreenAutoHide();
registerRootComponent(() => <Root services={services} />);
