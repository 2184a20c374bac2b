import { deviceDetails } from '@ospiva/contract';
import { modelName } from 'expo-device';

/** Such as "Pixel 8". One that the server would refuse is left out, so it cannot stop a sign-in. */
export const deviceModel = deviceDetails.safeParse({ deviceModel: modelName }).data?.deviceModel;
