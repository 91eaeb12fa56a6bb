import path from 'node:path';
import {View} from 'react-native';

const MOCK = path.join(path.dirname(require.resolve('react-native-navigation/package.json')), 'lib/module/Mock');

/** Loads the navigation library's own mock. Call it inside `jest.isolateModules`, once for each phone. */
export function loadMockNavigation() {
    // The same as the mock's own, without a deprecation warning.
    const {observer: connect} = require('remx');
    jest.doMock(`${MOCK}/connect`, () => ({connect}));

    // The mock draws every screen at once. Hiding those behind keeps queries to what the user can see.
    jest.doMock(`${MOCK}/Components/ComponentScreen`, () => ({
        ComponentScreen: connect(({layoutNode}) => {
            const isHidden = layoutNode.getStack() !== undefined && !LayoutStore.isVisibleLayout(layoutNode);
            return (
                <View aria-hidden={isHidden}>
                    <ComponentScreen layoutNode={layoutNode} />
                </View>
            );
        }),
    }));
    require(MOCK).mockNativeComponents();
    const {LayoutStore} = require(`${MOCK}/Stores/LayoutStore`);
    const {ComponentScreen} = jest.requireActual(`${MOCK}/Components/ComponentScreen`);
    const {LayoutComponent} = require(`${MOCK}/Components/LayoutComponent`);
    const {Modals} = require(`${MOCK}/Components/Modals`);
    const {Overlays} = require(`${MOCK}/Components/Overlays`);

    // The mock would keep a switch of tab, and repeat it at every later change of options.
    const tabs = require(`${MOCK}/Layouts/BottomTabsNode`).default.prototype;
    const {mergeOptions} = tabs;
    tabs.mergeOptions = function (options) {
        mergeOptions.call(this, options);
        delete this.data.options?.bottomTabs;
    };

    return connect(() => (
        <View>
            <LayoutComponent layoutNode={LayoutStore.getLayout()} />
            <Modals />
            <Overlays />
        </View>
    ));
}
