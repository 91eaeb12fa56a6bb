import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {basename, dirname, join, parse, relative} from 'node:path';
import {APP, MODULES} from './project.mjs';

const ANDROID = join(APP, 'android');
const ANDROID_MAIN = join(ANDROID, 'app/src/main');
const IOS = join(APP, 'ios');
const XCODE_PROJECT = join(IOS, 'SharedKitchen.xcodeproj/project.pbxproj');
const INFO_PLIST = join(IOS, 'SharedKitchen/Info.plist');
const FONTS = join(APP, 'assets/fonts');

const read = (file: string): string => readFileSync(file, 'utf8');
const captures = (text: string, pattern: RegExp): string[] => [...text.matchAll(pattern)].map(match => match[1]!);

function filesIn(folder: string, ending: RegExp): string[] {
    const names = readdirSync(folder, {recursive: true, encoding: 'utf8'});
    return names.filter(name => ending.test(name)).map(name => join(folder, name));
}

/** The paths that `pattern` finds in a file, taken from the folder `base`. */
function pathsIn(file: string, pattern: RegExp, base = dirname(file)): string[] {
    const paths = captures(read(file), pattern);
    assert(paths.length > 0, `${file} has nothing like ${pattern}`);
    return paths.map(path => join(base, path));
}

function missingFiles(): string[] {
    const gradle = join(ANDROID, 'app/build.gradle');
    const sources = join(ANDROID_MAIN, 'java', ...captures(read(gradle), /namespace "(.+)"/g)[0]!.split('.'));
    return [
        ...pathsIn(join(ANDROID, 'settings.gradle'), /includeBuild\(["'](.+?)["']\)/g),
        ...pathsIn(gradle, /file\("(.+?)"\)/g),
        ...pathsIn(join(ANDROID_MAIN, 'AndroidManifest.xml'), /android:name="\.(\w+)"/g, sources).map(
            name => `${name}.kt`,
        ),
        // The files under "Target Support Files" are made by `pod install`.
        ...pathsIn(XCODE_PROJECT, /path = "?(?!Target Support Files)([^";]+)"?; sourceTree = "<group>"/g, IOS),
        ...pathsIn(XCODE_PROJECT, /INFOPLIST_FILE = (.+);/g, IOS),
        ...pathsIn(XCODE_PROJECT, /\$REACT_NATIVE_PATH\/([\w/.-]+)/g, join(MODULES, 'react-native')),
        ...pathsIn(join(IOS, 'Podfile'), /"(react-native\/.+\.rb)"/g, MODULES),
        ...filesIn(join(IOS, 'SharedKitchen'), /(icon|image)set.Contents\.json$/).flatMap(file =>
            pathsIn(file, /"filename" ?: "(.+)"/g),
        ),
    ]
        .filter(path => !existsSync(path))
        .map(path => relative(APP, path));
}

function missingAndroidResources(): string[] {
    const defined = filesIn(join(ANDROID_MAIN, 'res'), /\.(xml|png)$/).flatMap(file => {
        const [kind] = basename(dirname(file)).split('-');
        return kind === 'values'
            ? [...read(file).matchAll(/<(\w+) name="(\w+)"/g)].map(([, type, name]) => `${type}/${name}`)
            : [`${kind}/${parse(file).name}`];
    });
    const native = filesIn(ANDROID_MAIN, /\.(xml|kt)$/).map(read);
    const reminders = read(join(APP, 'src/services/device/reminders.ts'));
    return [
        // AppCompat supplies the resources that begin with abc_.
        ...captures(native.join(), /[">]@(\w+\/(?!abc_)\w+)/g),
        ...captures(native.join(), /\bR\.(\w+\.\w+)/g).map(name => name.replace('.', '/')),
        ...captures(reminders, /smallIcon: '(\w+)'/g).map(name => `drawable/${name}`),
    ].filter(name => !defined.includes(name));
}

/** iOS loads a font only if it is both copied into the app and listed. The icon library's pod copies its own. */
function missingIosFonts(): string[] {
    const names = (folder: string): string[] => filesIn(folder, /\.ttf$/).map(file => basename(file));
    const shipped = [
        ...names(FONTS),
        ...names(join(MODULES, '@react-native-vector-icons/material-design-icons/fonts')),
    ];
    const listed = captures(read(INFO_PLIST), /<string>(.+\.ttf)</g);
    return [
        ...listed.filter(font => !shipped.includes(font)),
        ...shipped.filter(font => !listed.includes(font)).map(font => `${font} in Info.plist`),
        ...names(FONTS)
            .map(font => `${font} in Resources`)
            .filter(entry => !read(XCODE_PROJECT).includes(entry)),
    ];
}

export function checkPaths(): void {
    const missing = [...missingFiles(), ...missingAndroidResources(), ...missingIosFonts()];
    assert(missing.length === 0, `The phone projects lack:\n${missing.join('\n')}`);
}
