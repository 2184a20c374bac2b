export { logoHandlers as pictureHandlers } from '../logos/handlers';
