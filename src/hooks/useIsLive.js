import { useSelector } from 'react-redux';
import { selectIsSocketConnected } from '../app/connectivitySlice';

/** True while live events arrive over the socket. */
export function useIsLive() {
  return useSelector(selectIsSocketConnected);
}
