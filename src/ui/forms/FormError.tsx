import { Banner } from '../components/Banner';

/** A failure of the whole form, as set by `showSubmitError`. */
export function FormError({ message }: { message: string | undefined }) {
  return message === undefined ? null : <Banner rounded tone="danger" message={message} />;
}
