import type {Service} from '../features/devFeature';

export interface ServiceGroup {
  add<Started extends Service>(service: Started): Started;
}

/**
 * Runs a command-line program. Whether `main` returns its exit code, throws or is interrupted,
 * the services that it added are stopped before the process exits.
 */
export function runWithServices(main: (services: ServiceGroup) => Promise<number>): void {
  const started: Service[] = [];
  const services: ServiceGroup = {
    add(service) {
      started.push(service);
      return service;
    },
  };
  const interruption = new Promise<number>((resolve, reject) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => resolve(130));
    }
    process.on('uncaughtException', reject);
  });

  void Promise.race([main(services), interruption])
    .catch((error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      return 1;
    })
    .then(async exitCode => {
      // A start-up that is still in progress can add services while others stop.
      while (started.length > 0) {
        await Promise.allSettled(started.splice(0).map(service => service.stop()));
      }
      process.exit(exitCode);
    });
}
