import { type DateStyle, formatLocalDate } from '@/shared/utils/formatDate';
import { getDeviceCaptureTime } from '@/shared/utils/localTime';

/** Formats an ISO instant in the device's time zone. */
export function formatInstant(instant: string, style: DateStyle): string {
  return formatLocalDate(getDeviceCaptureTime(new Date(instant)).takenAtLocal, style);
}
