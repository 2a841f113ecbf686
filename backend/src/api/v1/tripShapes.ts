export { tripShape } from '@outgate/domain/records';
