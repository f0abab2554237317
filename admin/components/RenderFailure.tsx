import {NarrowScreen} from './NarrowScreen';

export function RenderFailure() {
  return (
    <NarrowScreen
      title="Something went wrong"
      description="Reload the page to carry on.">
      <button
        type="button"
        className="button primary"
        onClick={() => window.location.reload()}>
        Reload
      </button>
    </NarrowScreen>
  );
}
