import { Component } from 'react';
import Button from './Button.js';
import MessageScreen from './MessageScreen.js';

/** Catches a render error. Its button remounts `children`, which restarts navigation at Scans. */
export default class ErrorBoundary extends Component {
    state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    render() {
        if (!this.state.hasError) return this.props.children;
        return (
            <MessageScreen
                title="Something went wrong"
                message="Your saved scans are still on this phone."
            >
                <Button label="Back to Scans" onPress={() => this.setState({ hasError: false })} />
            </MessageScreen>
        );
    }
}
