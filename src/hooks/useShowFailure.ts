import { useNavigation } from '@react-navigation/native';
import { isPlanRefusal } from '../../core/refusals';
import { toast } from '../lib/toast';
import { toFailure } from '../store/failure';
import { useFailureText } from './useFailureText';

/** Plans opens on top of the screen that it refused, so the form keeps what was typed. */
export function useShowFailure(): (caught: unknown) => void {
  const navigation = useNavigation();
  const textOf = useFailureText();

  return (caught) => {
    const failure = toFailure(caught);
    if (failure.error !== 'no_connection' && isPlanRefusal(failure.error)) {
      navigation.navigate('Plans', { reason: textOf(failure) });
    } else {
      toast.error(textOf(failure));
    }
  };
}
