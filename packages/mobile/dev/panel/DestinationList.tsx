import type { SuggestedDestination } from '../devApi';
import { formatPlace } from './formatPlace';

export function DestinationList({
  destinations,
}: {
  destinations: SuggestedDestination[];
}) {
  return (
    <section>
      <h2>Destinations to search for</h2>
      <ul>
        {destinations.map(destination => {
          const query = formatPlace(destination);
          return (
            <li key={query}>
              <div>
                <strong>{query}</strong>
                <small>{destination.note}</small>
              </div>
              <button
                aria-label={`Copy ${query}`}
                onClick={event => copyText(query, event.currentTarget)}
              >
                Copy
              </button>
            </li>
          );
        })}
      </ul>
    </section>
  );
}

// Only the focused window may write to the clipboard, and that is the panel's.
function copyText(text: string, button: HTMLElement): void {
  void button.ownerDocument.defaultView?.navigator.clipboard.writeText(text);
}
