import { StackActions, useNavigation, useRoute } from '@react-navigation/native';

/**
 * Returns navigation actions that apply to the calling screen's own route, or to none once it is
 * removed. `navigation.goBack` and `navigation.replace` act on the top route instead, which is
 * another one after the first tap of a double tap, or after an incoming share.
 */
export function useRouteActions() {
    const navigation = useNavigation();
    const route = useRoute();

    function dispatchToOwnRoute(action) {
        const stack = navigation.getState();
        if (stack.routes.some(({ key }) => key === route.key)) {
            navigation.dispatch({ ...action, target: stack.key });
        }
    }

    return {
        dispatchToOwnRoute,
        closeRoute: () => dispatchToOwnRoute(StackActions.pop()),
        replaceRoute: (name, params) => dispatchToOwnRoute(StackActions.replace(name, params)),
    };
}
