import { StyleSheet, View } from 'react-native';
import Header from './Header.js';
import MessageView from './MessageView.js';

/** A whole screen that shows a `MessageView` under a header. */
export default function MessageScreen({ headerTitle = 'Gridlift', ...messageProps }) {
    return (
        <View style={styles.screen}>
            <Header title={headerTitle} />
            <MessageView {...messageProps} />
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
});
