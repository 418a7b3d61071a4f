import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { ErrorState } from '../../../components/ErrorState';
import { Screen } from '../../../components/layout/Screen';
import { LoadingState } from '../../../components/LoadingState';
import { Logo } from '../../../components/Logo';
import { RuleError } from '../../../domain/RuleError';
import { useServices } from '../../../services/ServicesContext';
import { loadAppData } from '../loadAppData';

const FAILURE_MESSAGE =
  'Nothing has been deleted. Check that the phone has free space, then try again.';

/** Loads the stored data, and renders `children` once it is in the store. */
export function StartupBoundary({ children }) {
  const dispatch = useDispatch();
  const { splashScreen } = useServices();
  const [isLoaded, setIsLoaded] = useState(false);
  const [error, setError] = useState(null);

  useEffect(() => {
    if (!error) {
      dispatch(loadAppData())
        .then(() => setIsLoaded(true), setError)
        .finally(() => splashScreen.hideSplashScreen());
    }
  }, [dispatch, error, splashScreen]);

  if (isLoaded) {
    return children;
  }
  return (
    <Screen>
      {error ? (
        <ErrorState
          icon="database-alert-outline"
          title="Couldn’t open your data"
          message={error instanceof RuleError ? error.message : FAILURE_MESSAGE}
          onRetry={() => setError(null)}
        />
      ) : (
        <LoadingState label="Loading your events">
          <Logo size={88} />
        </LoadingState>
      )}
    </Screen>
  );
}
