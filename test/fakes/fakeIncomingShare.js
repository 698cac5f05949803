import { useEffect } from 'react';

/** Returns an incoming share service that holds each share until its listener is mounted. */
export function createFakeIncomingShare() {
    const pendingShares = [];
    let handlers = null;

    function deliverShares() {
        while (handlers && pendingShares.length > 0) pendingShares.shift()(handlers);
    }

    function addShare(deliverShare) {
        pendingShares.push(deliverShare);
        deliverShares();
    }

    function FakeShareListener(props) {
        useEffect(() => {
            handlers = props;
            deliverShares();
            return () => (handlers = null);
        });
        return null;
    }

    return {
        Listener: FakeShareListener,
        shareImage: (uri) => addShare(({ onImage }) => onImage(uri)),
        shareUnsupportedFile: () => addShare(({ onUnsupported }) => onUnsupported()),
    };
}
