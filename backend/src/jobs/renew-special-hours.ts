import { renewSpecialHours } from '../services/hours-renewal';
import type { JobHandler } from './job-handler';

export const renewSpecialHoursJob: JobHandler = ({ database }) =>
  renewSpecialHours(database, new Date());
