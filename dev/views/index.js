import { Camera } from './Camera';
import { DatePicker } from './DatePicker';
import { Pager } from './Pager';

/** Browser implementations of the native views in src/native/views. */
export const browserViews = { Camera, DatePicker, Pager };
