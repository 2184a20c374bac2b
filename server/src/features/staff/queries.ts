import { Queries } from '../../db/queries';

export class StaffQueries extends Queries {}
