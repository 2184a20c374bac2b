export { exportApp as default } from '../../../dev/server/expo';
