import { Banner } from '../../components/Banner';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getErrorMessage } from '../../utils/errorMessages';

export function RequestError({ error }: { error: unknown }) {
  const message = getErrorMessage(error);
  useAnnouncement(message);
  return <Banner hue="red" message={message} />;
}
