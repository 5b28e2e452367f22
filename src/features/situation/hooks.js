import { useSelector } from 'react-redux';
import { getFlowId, getWorkingSteps } from '../../domain/flow';
import { useStudyClock } from '../../hooks/useStudyClock';
import { selectFlow } from '../../stores/flows';
import { selectCourse } from '../../stores/settings';

/** Returns the current course's flow for `phase`, and logs the time spent working on it. */
export function useFlowEditing(phase) {
  const course = useSelector(selectCourse);
  const flow = useSelector(state => selectFlow(state, course, phase));
  useStudyClock({ skillId: 'situation', refId: getFlowId(course, phase), course });
  return { course, flow, steps: getWorkingSteps(flow) };
}
