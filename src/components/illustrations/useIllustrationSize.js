import useIsShortWindow from '../../hooks/useIsShortWindow';

const useIllustrationSize = () => (useIsShortWindow() ? 120 : 192);

export default useIllustrationSize;
