import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext.js';

/** Goes back to a report whose camera was open when the system killed the app. It draws nothing. */
export function ReportResumer() {
  const { drafts, photos } = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    const subject = drafts.get(photos.store.getState().interrupted)?.report;
    if (subject) navigation.navigate('ReportProblem', subject);
  }, [drafts, navigation, photos]);

  return null;
}
