export {useDevice, useToast, type Services} from './context';
export {useLeaveGuard} from './leaving';
export {choose, confirm} from './overlays';
export {setTabBadge, switchTab} from './roots';
export {useIsVisible, useNavigation} from './useNavigation';
export {useTopBar} from './useTopBar';
