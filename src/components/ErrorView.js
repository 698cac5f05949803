import { StyleSheet, View } from 'react-native';
import Button from './Button.js';
import Header from './Header.js';
import MessageView from './MessageView.js';

/** The full screen shown when the navigator cannot be. */
export default function ErrorView({ title, message, actionLabel, onAction }) {
    return (
        <View style={styles.screen}>
            <Header title="Gridlift" />
            <MessageView icon="alert-circle-outline" title={title} message={message}>
                <Button label={actionLabel} onPress={onAction} />
            </MessageView>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
});
