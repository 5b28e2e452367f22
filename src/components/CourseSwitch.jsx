import { SegmentedControl } from '../design-system';
import { COURSES } from '../domain/catalog';
import { useSetting } from '../hooks/useSetting';
import { useLocale } from '../i18n';

/** The global course switch. */
export function CourseSwitch() {
  const { t } = useLocale();
  const [course, setCourse] = useSetting('course');
  return (
    <SegmentedControl
      label={t('course.label')}
      options={COURSES.map(value => ({ value, label: t(`course.${value}`) }))}
      value={course}
      onChange={setCourse}
    />
  );
}
