import { useDispatch, useSelector } from 'react-redux';
import { selectSettings, settingsChanged } from '../stores/settings';

/** Returns `[value, setValue]` for the setting `name`. */
export function useSetting(name) {
  const dispatch = useDispatch();
  const value = useSelector(state => selectSettings(state)[name]);
  return [value, newValue => dispatch(settingsChanged({ [name]: newValue }))];
}
