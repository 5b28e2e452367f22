import enAppointment1 from './en/situations/appointment-1.json';
import enAppointment2 from './en/situations/appointment-2.json';
import enAppointment3 from './en/situations/appointment-3.json';
import enAppointment4 from './en/situations/appointment-4.json';
import enAppointment5 from './en/situations/appointment-5.json';
import enMeeting1 from './en/situations/meeting-1.json';
import enMeeting2 from './en/situations/meeting-2.json';
import enMeeting3 from './en/situations/meeting-3.json';
import enMeeting4 from './en/situations/meeting-4.json';
import enMeeting5 from './en/situations/meeting-5.json';
import jaAppointment1 from './ja/situations/appointment-1.json';
import jaAppointment2 from './ja/situations/appointment-2.json';
import jaAppointment3 from './ja/situations/appointment-3.json';
import jaAppointment4 from './ja/situations/appointment-4.json';
import jaAppointment5 from './ja/situations/appointment-5.json';
import jaMeeting1 from './ja/situations/meeting-1.json';
import jaMeeting2 from './ja/situations/meeting-2.json';
import jaMeeting3 from './ja/situations/meeting-3.json';
import jaMeeting4 from './ja/situations/meeting-4.json';
import jaMeeting5 from './ja/situations/meeting-5.json';

const TREES = {
  en: {
    appointment: [enAppointment1, enAppointment2, enAppointment3, enAppointment4, enAppointment5],
    meeting: [enMeeting1, enMeeting2, enMeeting3, enMeeting4, enMeeting5],
  },
  ja: {
    appointment: [jaAppointment1, jaAppointment2, jaAppointment3, jaAppointment4, jaAppointment5],
    meeting: [jaMeeting1, jaMeeting2, jaMeeting3, jaMeeting4, jaMeeting5],
  },
};

/** Returns `{ rootNodeId, nodes, reviewNotes }` for a course and a phase from 1 to 5. */
export function getSituationTree(language, course, phase) {
  return TREES[language][course][phase - 1];
}
