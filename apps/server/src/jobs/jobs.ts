import type { ServerContext } from '../context';
import { detectDeviceOutages } from '../notifications/deviceOutages';
import { extendSchedules } from '../occurrences/extendSchedules';
import { markMissedOccurrences } from '../occurrences/missedOccurrences';
import { maintenanceTasks, type PeriodicTask } from './maintenanceTasks';

const detectionTasks: PeriodicTask[] = [
  markMissedOccurrences,
  detectDeviceOutages,
  // Extension is slow, so it follows the marking of stored occurrences. After more than 7 days of
  // downtime it creates overdue ones, which the second marking finds.
  extendSchedules,
  markMissedOccurrences,
];

async function runTasks(context: ServerContext, tasks: PeriodicTask[]): Promise<void> {
  for (const task of tasks) {
    try {
      await task(context);
    } catch (error) {
      context.logger.error({ err: error, task: task.name }, 'Periodic task failed');
    }
  }
}

/** The job of every minute. It queues notifications; `deliverNotifications` sends them. */
export function runDetectionJob(context: ServerContext): Promise<void> {
  return runTasks(context, detectionTasks);
}

/** The job of every hour. */
export function runMaintenanceJob(context: ServerContext): Promise<void> {
  return runTasks(context, maintenanceTasks);
}
