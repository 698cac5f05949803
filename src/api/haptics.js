import {
    impactAsync,
    ImpactFeedbackStyle,
    notificationAsync,
    NotificationFeedbackType,
} from 'expo-haptics';

/** Haptics only accompany a visible change, so a device without them is not an error. */
function ignoreError() {}

export const haptics = {
    playLightImpact: () => impactAsync(ImpactFeedbackStyle.Light).catch(ignoreError),
    playSuccess: () => notificationAsync(NotificationFeedbackType.Success).catch(ignoreError),
};
