name: CI
on: [push, pull_request]
jobs:
    check:
        runs-on: ubuntu-latest
        container: node:20-bookworm
        steps:
            - uses: actions/checkout@v4
            - run: bash .ci/run
