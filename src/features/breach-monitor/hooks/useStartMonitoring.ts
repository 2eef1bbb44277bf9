import {useSession} from '../../../shared/hooks/useSession';
import {useAppNavigation} from '../../../shared/navigation/routes';
import {startMonitoring} from '../actions';

/** Returns a function that adds an address, then asks for its code or shows its result. */
export function useStartMonitoring(): (address: string) => Promise<void> {
  const session = useSession();
  const navigation = useAppNavigation();
  return async address => {
    const resendAfterSeconds = await startMonitoring(session, address);
    if (resendAfterSeconds === null) {
      navigation.popTo('BreachMonitor');
    } else {
      navigation.navigate('VerifyMonitoredEmail', {address, resendAfterSeconds});
    }
  };
}
